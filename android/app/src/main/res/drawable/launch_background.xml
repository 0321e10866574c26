<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page_background" />
    <item
        android:width="200dp"
        android:height="200dp"
        android:drawable="@drawable/emblem"
        android:gravity="center" />
</layer-list>
