// Plays a tape (see tape.ts) into an engine, as a device with a given buffer size would.
#pragma once

#include <algorithm>
#include <fstream>
#include <vector>

inline std::vector<double> readTape(const char* path) {
  std::ifstream file(path, std::ios::binary | std::ios::ate);
  std::vector<double> tape(file.tellg() / sizeof(double));
  file.seekg(0).read(reinterpret_cast<char*>(tape.data()), tape.size() * sizeof(double));
  return tape;
}

// A buffer is cut short where a batch falls inside it, so that every size hears the same music.
template <typename Send, typename Render>
void playTape(const std::vector<double>& tape, int bufferFrames, Send send, Render render) {
  long frame = 0;
  for (size_t at = 0; at < tape.size(); at += 2 + static_cast<size_t>(tape[at + 1])) {
    while (frame < static_cast<long>(tape[at])) {
      const long count = std::min(static_cast<long>(tape[at]) - frame, bufferFrames - frame % bufferFrames);
      render(static_cast<int>(count));
      frame += count;
    }
    send(tape.data() + at + 2, static_cast<int>(tape[at + 1]));
  }
}
