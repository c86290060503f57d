<resources>
    <string name="app_name">LearningFeed</string>
</resources>
