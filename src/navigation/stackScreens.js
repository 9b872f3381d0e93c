/**
 * The stack's screens by route name. Each is loaded when first opened, to keep a launch short.
 */

/* eslint-disable global-require */

export default {
  Tabs: () => require('./HomeTabs').default,
  Setup: () => require('../screens/setup/SetupScreen').default,
  LiveGame: () => require('../screens/live/LiveGameScreen').default,
  Entry: () => require('../screens/entry/EntryScreen').default,
  CorrectRound: () => require('../screens/entry/CorrectRoundScreen').default,
  AdjustScore: () => require('../screens/live/AdjustScoreScreen').default,
  HouseRules: () => require('../screens/rules/HouseRulesScreen').default,
  EditNames: () => require('../screens/live/EditNamesScreen').default,
  ViewRules: () => require('../screens/rules/ViewRulesScreen').default,
  UpdateRules: () => require('../screens/rules/UpdateRulesScreen').default,
  GameOver: () => require('../screens/live/GameOverScreen').default,
  PastGame: () => require('../screens/history/PastGameScreen').default,
  TemplateEditor: () => require('../screens/templates/TemplateEditorScreen').default,
};
