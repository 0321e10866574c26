<resources>

    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- Before Android 12, the window background is the launch screen. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
    </style>

</resources>
