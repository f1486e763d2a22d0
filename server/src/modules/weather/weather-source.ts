export interface WeatherLocation {
  lat: number;
  lon: number;
  timeZone: string;
}

/** A value that the source does not have is null, never 0. */
export interface DailyWeather {
  /** `YYYY-MM-DD` in the location's time zone. */
  date: string;
  tempMax: number | null;
  tempMin: number | null;
  precipMm: number | null;
  /** 0 to 100. */
  precipProb: number | null;
  /** WMO code 4677. */
  weatherCode: number | null;
}

export interface CurrentWeather {
  tempC: number | null;
  weatherCode: number | null;
}

export interface WeatherReport {
  current: CurrentWeather | null;
  /** Oldest first. */
  days: DailyWeather[];
}

export interface WeatherRequest extends WeatherLocation {
  /** Days before today. A source returns as many of them as it has. */
  pastDayCount: number;
  /** Days from today on. */
  forecastDayCount: number;
}

export interface WeatherSource {
  /** Rejects when the source is unreachable or its reply is unusable. */
  fetchReport(request: WeatherRequest, signal: AbortSignal): Promise<WeatherReport>;
}
