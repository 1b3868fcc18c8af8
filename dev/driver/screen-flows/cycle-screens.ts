import { visitPushedScreens, type ScreenFlow } from './screen-flow';

export const visitTodayScreens: ScreenFlow = async (phone, visitScreen) => {
  await phone.loadScenario('six-months');
  await visitScreen('today');
  await visitPushedScreens(phone, visitScreen, {
    'status-detail': 'Why this status?',
    log: 'Log today',
  });

  await phone.sleepNights(1, 'short');
  await phone.setCondition('Airplane mode', true);
  await phone.setCondition('Low battery', true);
  await phone.setCondition('Bluetooth off', true);
  await phone.tapButton('Sync now');
  await phone.getButton('Try again').waitFor();
  await visitScreen('sync-failed');
  await phone.setCondition('Bluetooth off', false);
  await phone.tapButton('Try again');
  await phone.getButton('Done').waitFor();
  await visitScreen('sync-done');
  await phone.tapButton('Done');
  await visitScreen('today-offline-low-battery');

  await phone.loadScenario('period-due');
  await visitScreen('today-period-due');
  await phone.loadScenario('irregular');
  await visitScreen('today-irregular');
};

export const visitCalendarAndChartScreens: ScreenFlow = async (phone, visitScreen) => {
  await phone.loadScenario('six-months');
  await phone.openTab('Calendar');
  await visitScreen('calendar');
  await visitPushedScreens(phone, visitScreen, {
    'day-detail': /^Saturday 2 May/,
    'log-period': 'Log period',
  });

  await phone.openTab('Charts');
  await phone.tapButton('Previous cycle');
  await visitScreen('charts');
  await phone.chooseOption('3 cycles');
  await visitScreen('charts-three-cycles');
  await phone.chooseOption('6 months');
  await visitScreen('charts-six-months');
};

export const visitReportScreens: ScreenFlow = async (phone, visitScreen) => {
  await phone.loadScenario('six-months');
  await phone.openTab('History');
  await visitScreen('history');
  await visitPushedScreens(phone, visitScreen, {
    'cycle-report': /^31 days/,
    'clinician-summary': /^Summary for your clinician/,
  });
};
