import email
import email.policy
from itertools import takewhile
from socketserver import StreamRequestHandler, ThreadingTCPServer


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if self.server.is_failing:
            self.server.refusal_count += 1
            self.send_reply("421 Service not available")
            return
        self.send_reply("220 Ready")
        for line in self.rfile:
            match line[:4].upper():
                case b"DATA":
                    self.receive_message()
                case b"QUIT":
                    self.send_reply("221 Closing")
                    return
                case _:
                    self.send_reply("250 OK")

    def receive_message(self):
        self.send_reply("354 Send the message")
        content = b"".join(takewhile(lambda line: line != b".\r\n", self.rfile))
        self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        self.send_reply("250 OK")

    def send_reply(self, text):
        self.wfile.write(f"{text}\r\n".encode())


class MailServer(ThreadingTCPServer):
    """An SMTP server that records its messages, and refuses connections while `is_failing` is set."""

    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.messages = []
        self.is_failing = False
        self.refusal_count = 0

    def get_text(self, recipient):
        """Return the concatenated bodies of the messages to `recipient`."""
        return "".join(message.get_content() for message in self.messages if message["To"] == recipient)
