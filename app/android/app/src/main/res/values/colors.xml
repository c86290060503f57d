<resources>
    <color name="app_background">#FAF8F4</color>
    <color name="app_accent">#4338CA</color>
    <bool name="app_is_light">true</bool>
</resources>
