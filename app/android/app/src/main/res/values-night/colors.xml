<resources>
    <color name="app_background">#12141A</color>
    <color name="app_accent">#A5B4FC</color>
    <bool name="app_is_light">false</bool>
</resources>
