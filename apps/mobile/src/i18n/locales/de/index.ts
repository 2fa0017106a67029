import analysis from './analysis.json';
import backup from './backup.json';
import builder from './builder.json';
import common from './common.json';
import correction from './correction.json';
import entry from './entry.json';
import exercises from './exercises.json';
import goal from './goal.json';
import heart from './heart.json';
import history from './history.json';
import home from './home.json';
import language from './language.json';
import live from './live.json';
import pasteWords from './pasteWords.json';
import people from './people.json';
import phone from './phone.json';
import problems from './problems.json';
import race from './race.json';
import settings from './settings.json';
import spoken from './spoken.json';
import starters from './starters.json';
import story from './story.json';
import summary from './summary.json';
import templates from './templates.json';
import text from './text.json';
import trend from './trend.json';
import workout from './workout.json';

export const de = {
  analysis,
  backup,
  builder,
  common,
  correction,
  entry,
  exercises,
  goal,
  heart,
  history,
  home,
  language,
  live,
  pasteWords,
  people,
  phone,
  problems,
  race,
  settings,
  spoken,
  starters,
  story,
  summary,
  templates,
  text,
  trend,
  workout,
};
