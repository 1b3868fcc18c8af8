import type { Phone } from '../phone';

/** Called while the named screen or state is showing. */
export type VisitScreen = (name: string) => Promise<void>;

/** Navigates through screens, starting from a fresh install on START_DATE. */
export type ScreenFlow = (phone: Phone, visitScreen: VisitScreen) => Promise<void>;

/** Taps each button in turn, visits the screen that it opens, and goes back. */
export async function visitPushedScreens(
  phone: Phone,
  visitScreen: VisitScreen,
  buttonsByScreenName: Record<string, string | RegExp>,
): Promise<void> {
  for (const [screenName, buttonName] of Object.entries(buttonsByScreenName)) {
    await phone.tapButton(buttonName);
    await phone.getButton('Back').waitFor();
    await visitScreen(screenName);
    await phone.tapButton('Back');
  }
}
