/** The ISO 4217 codes in use. Each begins with the ISO 3166 code of the country that issues it. */
const NATIONAL_CURRENCIES = splitCodes(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC
  CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK
  JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN
  MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS
  SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST YER ZAR ZMW ZWG
`);

/** The countries that issue no currency of their own, by the currency that they use. */
const COUNTRIES_BY_ADOPTED_CURRENCY = {
  AUD: "CC CX KI NF NR TV",
  CHF: "LI",
  DKK: "FO GL",
  EUR: "AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT",
  GBP: "GG IM JE TA",
  ILS: "PS",
  MAD: "EH",
  NOK: "SJ",
  NZD: "CK NU TK",
  SHP: "AC",
  USD: "AS BQ EC FM GU IO MH MP PR PW SV TC TL VG VI",
  XAF: "CF CG CM GA GQ TD",
  XCD: "AG AI DM GD KN LC MS VC",
  XCG: "CW SX",
  XOF: "BF BJ CI GW ML NE SN TG",
  XPF: "NC PF WF",
};

function splitCodes(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** `Intl` has no such mapping, and its list of currencies includes withdrawn ones such as the German mark. */
export const CURRENCY_BY_COUNTRY: Record<string, string> = Object.fromEntries([
  ...NATIONAL_CURRENCIES.map((currency) => [currency.slice(0, 2), currency]),
  ...Object.entries(COUNTRIES_BY_ADOPTED_CURRENCY).flatMap(([currency, countries]) =>
    splitCodes(countries).map((country) => [country, currency]),
  ),
]);
