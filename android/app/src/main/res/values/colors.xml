<resources>
    <!-- Shown until JavaScript draws; the same as in src/themes. -->
    <color name="background">#F8FAFE</color>
    <color name="accent">#1F5BC4</color>
    <color name="icon_background">#1F5BC4</color>
</resources>
