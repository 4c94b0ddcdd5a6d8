export const letterScreens = <></>;
