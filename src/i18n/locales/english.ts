import backup from './en/backup.json';
import common from './en/common.json';
import csv from './en/csv.json';
import format from './en/format.json';
import forms from './en/forms.json';
import history from './en/history.json';
import home from './en/home.json';
import medications from './en/medications.json';
import monitoring from './en/monitoring.json';
import onboarding from './en/onboarding.json';
import pulse from './en/pulse.json';
import readings from './en/readings.json';
import report from './en/report.json';
import settings from './en/settings.json';
import startup from './en/startup.json';
import summary from './en/summary.json';

export const en = {
  backup,
  common,
  csv,
  format,
  forms,
  history,
  home,
  medications,
  monitoring,
  onboarding,
  pulse,
  readings,
  report,
  settings,
  startup,
  summary,
};
