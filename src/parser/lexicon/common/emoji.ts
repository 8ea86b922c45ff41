import type {Vocabulary} from '../vocabulary';

export const EMOJI: Vocabulary = {
  mood: {
    5: `😍 🤩 🥰 🥳`,
    4: `☺ 😀 😁 😃 😄 😊 🙂`,
    2: `☹ 😔 😞 😟 😠 😢 🙁`,
    1: `😡 😭`,
    0: `❤ 🎂 🎉 💔 💕 😂 😅 😳 🤣 🥹`,
  },
  health: {
    2: `💉 💊 😷 🤒 🤕 🤢 🤧 🤮 🦷 🩺`,
  },
  training: {
    2: `🏃 🏊 🏋 💪 🚴 🧘`,
  },
  note: {
    2: `💡 📌 📝`,
  },
  goals: {
    2: `🎯`,
  },
  work: {
    2: `💼`,
  },
  expense: {
    restaurant: `🌮 🍔 🍕 🍜 🍝 🍣 🥗 🥪`,
    coffee: `☕`,
    drinks: `🍷 🍹 🍺 🍻 🥂`,
    snacks: `🍦 🍩 🍫 🥐`,
    fuel: `⛽`,
    groceries: `🛒`,
    taxi: `🚕`,
    transit: `🚆 🚇 🚌`,
    presents: `🎁 💐`,
    flights: `✈`,
    tobacco: `🚬`,
  },
};
