import accounts from './accounts.json';
import assistant from './assistant.json';
import calendar from './calendar.json';
import categories from './categories.json';
import common from './common.json';
import errors from './errors.json';
import events from './events.json';
import focus from './focus.json';
import format from './format.json';
import goals from './goals.json';
import habits from './habits.json';
import onboarding from './onboarding.json';
import planning from './planning.json';
import premium from './premium.json';
import quickAdd from './quickAdd.json';
import recurrence from './recurrence.json';
import reminders from './reminders.json';
import review from './review.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import teams from './teams.json';
import today from './today.json';
import water from './water.json';

export default {
  accounts,
  assistant,
  calendar,
  categories,
  common,
  errors,
  events,
  focus,
  format,
  goals,
  habits,
  onboarding,
  planning,
  premium,
  quickAdd,
  recurrence,
  reminders,
  review,
  settings,
  sync,
  tasks,
  teams,
  today,
  water,
};
