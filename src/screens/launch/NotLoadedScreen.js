// A phone's bundle holds every screen, so one that does not load has crashed.
import CrashScreen from './CrashScreen';

export default CrashScreen;
