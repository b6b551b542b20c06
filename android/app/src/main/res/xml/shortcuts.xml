<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="dinner_answer"
        android:shortcutLongLabel="@string/dinner_question"
        android:shortcutShortLabel="@string/dinner_question">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.secondsupper.voice.DinnerAnswerActivity"
            android:targetPackage="app.secondsupper" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/dinner_question_synonyms" />
        </capability-binding>
    </shortcut>

    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.secondsupper.voice.DinnerAnswerActivity"
            android:targetPackage="app.secondsupper">
            <parameter
                android:name="feature"
                android:key="feature"
                android:required="true"
                app:shortcutMatchRequired="true" />
        </intent>
        <!-- Any other feature name opens the app. -->
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.secondsupper.MainActivity"
            android:targetPackage="app.secondsupper" />
    </capability>
</shortcuts>
