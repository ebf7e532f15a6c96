<!-- A launcher shows the middle two thirds of an adaptive icon's layers. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo_mark"
    android:inset="16.67%" />
