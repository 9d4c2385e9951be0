<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ink" />
    <item android:drawable="@drawable/ic_mark" android:gravity="center" android:width="260dp" android:height="260dp" />
</layer-list>
