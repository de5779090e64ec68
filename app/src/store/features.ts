// Modules that `listen` to the app's events, and so must load at start rather than with a screen.
import './crashReports';
import './offlineCache';
import './refresh';
import './downloads';
import './keptCourses';
import './learning';
import './queue';
