export type DeviceModel = {
  width: number;
  height: number;
  topInset: number;
  bottomInset: number;
  cornerRadius: number;
};

export const DEVICE_MODELS = {
  phone: { width: 390, height: 844, topInset: 47, bottomInset: 34, cornerRadius: 46 },
  smallPhone: { width: 320, height: 568, topInset: 20, bottomInset: 0, cornerRadius: 8 },
  tablet: { width: 1180, height: 820, topInset: 24, bottomInset: 20, cornerRadius: 20 },
  tabletPortrait: { width: 820, height: 1180, topInset: 24, bottomInset: 20, cornerRadius: 20 },
} satisfies Record<string, DeviceModel>;

export type DeviceModelName = keyof typeof DEVICE_MODELS;
