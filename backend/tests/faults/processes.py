import os
import signal
import socket
import subprocess
from contextlib import ExitStack, suppress

from tests.waiting import TIMEOUT_S, wait_until


def find_free_ports(port_count):
    with ExitStack() as stack:
        listeners = [stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(port_count)]
        return [listener.getsockname()[1] for listener in listeners]


class Service:
    """A restartable process group. It is ready once it has logged `ready_text`."""

    def __init__(self, command, *, log_path, ready_text, stop_signal=signal.SIGKILL, **popen_options):
        self.command = command
        self.log_path = log_path
        self.ready_text = ready_text
        self.stop_signal = stop_signal
        self.popen_options = popen_options
        self.process = None
        self.log_offset = 0

    def start(self):
        if self.process:
            return
        with self.log_path.open("a") as log_file:
            self.log_offset = len(self.read_log())
            self.process = subprocess.Popen(
                self.command, stdout=log_file, stderr=log_file, start_new_session=True, **self.popen_options
            )

    def wait_until_ready(self):
        wait_until(self.is_ready, f"{self.ready_text!r} in {self.log_path.name}")

    def is_ready(self):
        assert self.process.poll() is None, self.read_log()
        return self.ready_text in self.read_log()[self.log_offset :]

    def read_log(self):
        return self.log_path.read_text()

    def send_signal(self, signal_number):
        os.killpg(self.process.pid, signal_number)

    def stop(self):
        if self.process:
            with suppress(ProcessLookupError):
                self.send_signal(self.stop_signal)
            self.process.wait(TIMEOUT_S)
            self.process = None
