<!-- The launch screen before Android 12. values-v31 configures later versions. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:drawable="@drawable/launch_mark" android:gravity="center" />
</layer-list>
