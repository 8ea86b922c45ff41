<resources>
    <string name="app_name">Life Journal</string>
</resources>
