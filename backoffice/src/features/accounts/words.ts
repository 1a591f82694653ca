import { defineWords } from '../../i18n/index.ts';

export const t = defineWords({
  signIn: ['Sign in', 'Giriş yap'],
  login: ['Username or e-mail', 'Kullanıcı adı veya e-posta'],
  password: ['Password', 'Şifre'],
  code: ['Code from the authenticator app', 'Doğrulama uygulamasındaki kod'],
  staffOnly: [
    'The back office is for staff. Members sign in to the app.',
    'Yönetim paneli personel içindir. Üyeler uygulamadan giriş yapar.',
  ],
  account: ['My account', 'Hesabım'],
  currentPassword: ['Current password', 'Mevcut şifre'],
  newPassword: ['New password', 'Yeni şifre'],
  repeatPassword: ['New password again', 'Yeni şifre (tekrar)'],
  differs: ['The two passwords differ', 'İki şifre aynı değil'],
  passwordHint: ['At least {{min}} characters', 'En az {{min}} karakter'],
  changePassword: ['Change password', 'Şifreyi değiştir'],
  passwordChanged: [
    'Password changed. Your other sessions have ended.',
    'Şifre değişti. Diğer oturumlarınız kapatıldı.',
  ],
  secondFactor: ['Two-step sign-in', 'İki adımlı giriş'],
  secondFactorHint: [
    'This account can move money. With a code from your phone, a stolen password is not enough.',
    'Bu hesap para hareketi yapabilir. Telefonunuzdaki kod sayesinde çalınan bir şifre tek başına yetmez.',
  ],
  on: ['On', 'Açık'],
  off: ['Off', 'Kapalı'],
  start: ['Set up', 'Kurulumu başlat'],
  scan: [
    'Scan this with an authenticator app, or type the key into it.',
    'Bunu bir doğrulama uygulamasıyla okutun veya anahtarı uygulamaya yazın.',
  ],
  qrCode: ['QR code for the authenticator app', 'Doğrulama uygulaması için QR kod'],
  turnOn: ['Turn on', 'Aç'],
  turnOff: ['Turn off', 'Kapat'],
});
