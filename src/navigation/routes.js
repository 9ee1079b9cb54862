/** Each screen's module loads when it first opens, which keeps it out of the cold start. */

export const AUTH_ROUTES = {
  SignIn: () => require('../screens/SignInScreen').default,
  SignUp: () => require('../screens/SignUpScreen').default,
  ForgotPassword: () => require('../screens/ForgotPasswordScreen').default,
  ResetPassword: () => require('../screens/ResetPasswordScreen').default,
};

export const ONBOARDING_ROUTES = {
  Onboarding: () => require('../screens/OnboardingScreen').default,
};

export const TAB_ROUTES = {
  Today: () => require('../screens/TodayScreen').default,
  Tasks: () => require('../screens/TasksScreen').default,
  Calendar: () => require('../screens/CalendarScreen').default,
  Goals: () => require('../screens/GoalsScreen').default,
};

export const PUSHED_ROUTES = {
  HabitDetail: () => require('../screens/HabitDetailScreen').default,
  Categories: () => require('../screens/CategoriesScreen').default,
  WeeklyReview: () => require('../screens/WeeklyReviewScreen').default,
  Teams: () => require('../screens/TeamsScreen').default,
  TeamBoard: () => require('../screens/TeamBoardScreen').default,
  TeamMembers: () => require('../screens/TeamMembersScreen').default,
  TaskDetail: () => require('../screens/TaskDetailScreen').default,
  Settings: () => require('../screens/SettingsScreen').default,
  Profile: () => require('../screens/ProfileScreen').default,
  Notifications: () => require('../screens/NotificationsScreen').default,
  Subscription: () => require('../screens/SubscriptionScreen').default,
  Privacy: () => require('../screens/PrivacyScreen').default,
};

export const EDITOR_ROUTES = {
  TaskEditor: () => require('../screens/TaskEditorScreen').default,
  EventEditor: () => require('../screens/EventEditorScreen').default,
  GoalEditor: () => require('../screens/GoalEditorScreen').default,
  HabitEditor: () => require('../screens/HabitEditorScreen').default,
  TeamEditor: () => require('../screens/TeamEditorScreen').default,
};

export const FULL_SCREEN_ROUTES = {
  Assistant: () => require('../screens/AssistantScreen').default,
  Paywall: () => require('../screens/PaywallScreen').default,
};
