<resources>
    <!-- From Android 12 on, the system draws the launch screen, with the app's icon. -->
    <style name="AppTheme.Launch">
        <item name="android:windowSplashScreenBackground">@color/app_background</item>
    </style>
</resources>
