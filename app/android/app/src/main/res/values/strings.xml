<resources>
  <string name="app_name">Learning</string>
</resources>