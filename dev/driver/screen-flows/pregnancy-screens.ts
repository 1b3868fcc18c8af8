import { visitPushedScreens, type ScreenFlow } from './screen-flow';

export const visitPregnancyScreens: ScreenFlow = async (phone, visitScreen) => {
  await phone.loadScenario('pregnant');
  await visitScreen('today-pregnant');
  await phone.openTab('Pregnancy');
  await visitScreen('pregnancy');
  await visitPushedScreens(phone, visitScreen, {
    article: /^This week/,
    'article-list': 'All weeks',
    'warning-signs': 'Urgent warning signs',
    'due-date': /^Due date/,
  });

  await phone.tapButton('End pregnancy mode');
  await phone.chooseOption('Loss');
  await visitScreen('end-pregnancy');
  await phone.tapButton('End pregnancy mode');
  await visitScreen('pregnancy-ended');
  await phone.tapButton('Done');
  await visitScreen('today-paused');
};
