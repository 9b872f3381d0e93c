<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#F58A4F"
        android:pathData="M54,29C49,38 33,46 33,58C33,65 38,69.5 44,69.5C47.5,69.5 50.2,68 52,65.5C51.6,71 49.6,75 45.5,78H62.5C58.4,75 56.4,71 56,65.5C57.8,68 60.5,69.5 64,69.5C70,69.5 75,65 75,58C75,46 59,38 54,29Z" />
</vector>
