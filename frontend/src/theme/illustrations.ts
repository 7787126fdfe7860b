import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import food from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import cooking from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import party from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import store from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import priceTag from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import wave from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import shirt from '@lobehub/fluent-emoji-3d/assets/1f455.webp';
import flowers from '@lobehub/fluent-emoji-3d/assets/1f490.webp';
import chat from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import money from '@lobehub/fluent-emoji-3d/assets/1f4b5.webp';
import briefcase from '@lobehub/fluent-emoji-3d/assets/1f4bc.webp';
import clipboard from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import pin from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import antenna from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import parcel from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import phone from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import plug from '@lobehub/fluent-emoji-3d/assets/1f50c.webp';
import search from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import key from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import map from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import car from '@lobehub/fluent-emoji-3d/assets/1f697.webp';
import flag from '@lobehub/fluent-emoji-3d/assets/1f6a9.webp';
import sofa from '@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp';
import shop from '@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp';
import stopSign from '@lobehub/fluent-emoji-3d/assets/1f6d1.webp';
import cart from '@lobehub/fluent-emoji-3d/assets/1f6d2.webp';
import tools from '@lobehub/fluent-emoji-3d/assets/1f6e0-fe0f.webp';
import shield from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import moto from '@lobehub/fluent-emoji-3d/assets/1f6f5.webp';
import tukTuk from '@lobehub/fluent-emoji-3d/assets/1f6fa.webp';
import groceries from '@lobehub/fluent-emoji-3d/assets/1f96c.webp';
import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import luggage from '@lobehub/fluent-emoji-3d/assets/1f9f3.webp';
import receipt from '@lobehub/fluent-emoji-3d/assets/1f9fe.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import warning from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import checkMark from '@lobehub/fluent-emoji-3d/assets/2705.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/2709-fe0f.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';

export const illustrations = {
  food,
  flowers,
  groceries,
  shop,
  tuk_tuk: tukTuk,
  moto,
  car,
  parcel,
  priceTag,
  heart,
  receipt,
  cart,
  search,
  pin,
  map,
  bell,
  chat,
  warning,
  antenna,
  store,
  hourglass,
  lock,
  key,
  party,
  checkMark,
  star,
  money,
  camera,
  clipboard,
  cooking,
  envelope,
  luggage,
  phone,
  house,
  shirt,
  sofa,
  plug,
  briefcase,
  tools,
  shield,
  stopSign,
  moon,
  wave,
  compass,
  flag,
};
export type IllustrationName = keyof typeof illustrations;
