<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_horizontal"
        android:orientation="vertical"
        android:paddingStart="20dp"
        android:paddingTop="24dp"
        android:paddingEnd="20dp"
        android:paddingBottom="8dp">

        <ImageView
            android:layout_width="72dp"
            android:layout_height="72dp"
            android:importantForAccessibility="no"
            android:src="@drawable/logo" />

        <TextView
            android:id="@+id/question"
            style="@style/Overline"
            android:layout_marginTop="16dp"
            android:text="@string/dinner_question"
            android:textColor="@color/theme_accent"
            android:textSize="12sp" />

        <TextView
            android:id="@+id/answer"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="8dp"
            android:layout_marginBottom="24dp"
            android:gravity="center_horizontal"
            android:textColor="@color/theme_text_primary"
            android:textSize="24sp" />

        <Button
            android:id="@+id/open_button"
            style="@style/DinnerAnswerButton"
            android:background="@drawable/primary_button"
            android:text="@string/open_app"
            android:textColor="@color/theme_on_accent" />

        <Button
            android:id="@+id/close_button"
            style="@style/DinnerAnswerButton"
            android:text="@string/close"
            android:textColor="@color/theme_text_primary" />
    </LinearLayout>
</ScrollView>
