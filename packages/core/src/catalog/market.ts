import generatedMarket from './data/market.generated.json';

interface Market {
  /** ISO 3166-1 alpha-2 code. */
  homeCountry: string;
  /** ISO 4217 code. */
  currency: string;
  /** IANA time zone of the home country's largest city. */
  timeZone: string;
}

export const MARKET: Readonly<Market> = generatedMarket;
