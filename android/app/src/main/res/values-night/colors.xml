<resources>
    <color name="background">#0D1626</color>
    <color name="accent">#A3C3FF</color>
</resources>
