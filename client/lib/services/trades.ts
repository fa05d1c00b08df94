export interface TradeService {}
