import type { EventTextMap } from './event-text-map.js';

export const temperatureTexts: EventTextMap = {
  temperature_above_normal: ({ excessC }) => ({
    en: `${excessC} °C warmer than usual at this load. Have the cooling and bearings checked.`,
    zh: `比同负荷下的正常温度高 ${excessC} °C，请安排检查冷却系统和轴承。`,
  }),
  temperature_sensor_fault: ({ fault, tempC }) =>
    fault === 'stuck'
      ? {
          en: `The temperature sensor is stuck at ${tempC} °C.`,
          zh: `温度传感器读数停在 ${tempC} °C 不变。`,
        }
      : {
          en: `The temperature sensor reads an impossible ${tempC} °C.`,
          zh: `温度传感器读数异常：${tempC} °C。`,
        },
};
