export const deadlineScreens = <></>;
