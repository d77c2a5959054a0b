export { PassagePlayer } from './components/passage-player';
export { PlayButton } from './components/play-button';
export { VoiceRow } from './components/voice-row';
export { useRecordedVoices, voiceQuery } from './queries';
export { usePassageAudio, type PassageAudio } from './use-passage-audio';
export { useSpeech } from './use-speech';
