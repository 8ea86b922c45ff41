<resources>
    <string name="app_name">Diario</string>
</resources>
