<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/make-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M41,33h19.5v14l4,-3l4,3v-14a9,9 0 0 1 8.5,9v19a9,9 0 0 1 -9,9h-20l-9.4,7.6a1.3,1.3 0 0 1 -2.1,-1v-7.3a9,9 0 0 1 -5.5,-8.3v-19a9,9 0 0 1 9,-9zM40,43h13a1.75,1.75 0 0 1 0,3.5h-13a1.75,1.75 0 0 1 0,-3.5zM40,50.5h27a1.75,1.75 0 0 1 0,3.5h-27a1.75,1.75 0 0 1 0,-3.5zM40,58h19a1.75,1.75 0 0 1 0,3.5h-19a1.75,1.75 0 0 1 0,-3.5z" />
</vector>
