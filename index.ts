import './src/services/crashReports';
import 'expo-router/entry';
