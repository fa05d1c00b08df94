/** By id: a city, then the well-known districts and everyday names that GeoNames' list leaves out. */
export const MISSING_NAMES: Record<number, string> = {
  1850147: `Tokyo, Adachi, Akihabara, Arakawa, Asakusa, Bunkyo, Chiyoda, Chuo, Edogawa, Ginza, Harajuku, Ikebukuro,
    Itabashi, Katsushika, Kita, Koto, Meguro, Minato, Nakano, Nerima, Odaiba, Ota, Setagaya, Shibuya, Shinagawa,
    Shinjuku, Suginami, Sumida, Taito, Toshima, Ueno, 足立区, 荒川区, 文京区, 千代田区, 中央区, 江戸川区, 板橋区,
    葛飾区, 北区, 江東区, 目黒区, 港区, 中野区, 練馬区, 大田区, 世田谷区, 渋谷区, 品川区, 新宿区, 杉並区, 墨田区, 台東区, 豊島区`,
  1853909: 'Osaka, Namba, Tennoji, Umeda',
  1835848:
    'Seoul, Gangnam, Hongdae, Itaewon, Jongno, Mapo, Myeongdong, Songpa, Yongsan, 강남구, 종로구, 마포구, 송파구',
  1670029: 'Banqiao, New Taipei City, 新北市',
  2988507: 'Paris, Belleville, Le Marais, Montmartre, Montparnasse',
  3451190: 'Rio de Janeiro, Barra da Tijuca, Botafogo, Copacabana, Ipanema, Leblon, Tijuca',
  4140963: 'Washington, DC',
  6167865: 'Toronto, East York, North York, Scarborough',
};
