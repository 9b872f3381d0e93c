<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Debug builds load their JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
