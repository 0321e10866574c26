<resources>

    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowBackground">@color/page_background</item>
        <item name="android:windowSplashScreenBackground">@color/page_background</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/emblem</item>
    </style>

</resources>
