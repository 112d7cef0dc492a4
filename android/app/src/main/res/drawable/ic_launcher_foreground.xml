<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M37,72V44a7.5,7.5 0 0 1 15,0v20.5" android:strokeColor="#22c55e" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M52,64.5a7.5,7.5 0 0 0 15,0V37m-6,6l6,-6 6,6" android:strokeColor="#00f7ff" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
