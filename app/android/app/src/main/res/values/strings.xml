<resources>
    <string name="app_name" translatable="false">Learning Feed</string>
</resources>
