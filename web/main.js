import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Another tab has changed the games: reload, so that this one never saves over them.
window.addEventListener('storage', () => window.location.reload());
