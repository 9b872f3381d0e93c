import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import followBrowserBack from './browserBack';
import './pressOnLift';

// A phone knows these before the first render. Without them, that render would draw nothing.
const windowMetrics = {
  frame: {
    x: 0, y: 0, width: 0, height: 0,
  },
  insets: {
    top: 0, right: 0, bottom: 0, left: 0,
  },
};

followBrowserBack();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { windowMetrics },
});

// Another tab has changed the games: reload, so that this one never saves over them.
window.addEventListener('storage', () => window.location.reload());
