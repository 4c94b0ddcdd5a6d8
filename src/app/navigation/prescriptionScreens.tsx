export const prescriptionScreens = <></>;
