<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- ML Kit and Play Billing add it for usage metrics. Purchases go through the Play Store app. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
