import HelpArticleScreen from './screens/HelpArticleScreen';

export const HELP_SCREENS = { HelpArticle: { component: HelpArticleScreen } };
