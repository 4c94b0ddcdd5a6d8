export const costScreens = <></>;
