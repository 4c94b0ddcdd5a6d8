export const wizardScreens = <></>;
