<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_ground" />
    <foreground android:drawable="@drawable/spade" />
    <monochrome android:drawable="@drawable/spade" />
</adaptive-icon>
