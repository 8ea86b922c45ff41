<resources>
    <color name="background">#0E1726</color>
    <color name="accent">#A9C7FF</color>
</resources>
