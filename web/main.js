import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { watchForUpdates } from '../src/services/siteUpdate';
import followBrowserBack from './browserBack';
import './pressOnLift';
import { followOtherTabs, isSiteDataBlocked } from './siteData';
import SiteDataBlocked from './SiteDataBlocked';

// A phone knows these before the first render. Without them, that render would draw nothing.
const windowMetrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const isBlocked = isSiteDataBlocked();

followBrowserBack();
AppRegistry.registerComponent(name, () => (isBlocked ? SiteDataBlocked : App));
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { windowMetrics },
});

if (!isBlocked) {
  followOtherTabs();
  window.addEventListener('load', watchForUpdates);
}
