<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:width="216dp"
        android:height="216dp"
        android:drawable="@drawable/spade"
        android:gravity="center" />
</layer-list>
