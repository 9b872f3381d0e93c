/**
 * The stack's screens by route name. A launch opens on one of the first two. The rest are loaded
 * after it.
 */

import deferred from '../design-system/deferred';
import LiveGameScreen from '../screens/live/LiveGameScreen';
import HomeTabs from './HomeTabs';

export default {
  Tabs: HomeTabs,
  LiveGame: LiveGameScreen,
  Entry: deferred(() => import('../screens/entry/EntryScreen')),
  Setup: deferred(() => import('../screens/setup/SetupScreen')),
  GameOver: deferred(() => import('../screens/live/GameOverScreen')),
  CorrectRound: deferred(() => import('../screens/entry/CorrectRoundScreen')),
  AdjustScore: deferred(() => import('../screens/live/AdjustScoreScreen')),
  EditNames: deferred(() => import('../screens/live/EditNamesScreen')),
  ViewRules: deferred(() => import('../screens/rules/ViewRulesScreen')),
  UpdateRules: deferred(() => import('../screens/rules/UpdateRulesScreen')),
  HouseRules: deferred(() => import('../screens/rules/HouseRulesScreen')),
  PastGame: deferred(() => import('../screens/history/PastGameScreen')),
  TemplateEditor: deferred(() => import('../screens/templates/TemplateEditorScreen')),
  Player: deferred(() => import('../screens/players/PlayerScreen')),
  About: deferred(() => import('../screens/about/AppInfoScreen')),
};
