export const appealScreens = <></>;
